import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { EnrolmentSteps } from '@/features/second-factor/enrolment-steps';
import { renderScreen, stubNetwork } from '../support/render-screen';

const ENROLMENT = {
  secret: 'GEZDGNBVGY3TQOJQ',
  otpauth_uri: 'otpauth://totp/member?secret=GEZDGNBVGY3TQOJQ',
  qr_code_svg: '<svg viewBox="0 0 10 10"><rect fill="white" width="10" height="10"/></svg>',
};

test('the key can be handed to an authenticator on the same device', async () => {
  stubNetwork({ 'POST /second-factor/enrolment': ENROLMENT });
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  renderScreen(<EnrolmentSteps onEnrolled={jest.fn()} />);

  fireEvent.press(screen.getByRole('button', { name: 'Set up authenticator' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open an app on this device' }));

  expect(openUrl).toHaveBeenCalledWith(ENROLMENT.otpauth_uri);
});
