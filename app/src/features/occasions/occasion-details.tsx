import { getTimeZoneCity } from '@philanthropy/core/calendar/time-zone';
import { occasionEndpoints } from '@philanthropy/core/occasions/endpoints';
import { formatOccasionTimes } from '@philanthropy/core/occasions/format-times';
import type { Occasion } from '@philanthropy/core/occasions/schemas';
import { formatCount } from '@philanthropy/core/text/format-count';
import Armchair from 'lucide-react-native/icons/armchair';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { DownloadButton } from '@/forms/download-button';
import { DEVICE_LOCALE } from '@/platform/locale';
import { useDeviceTimeZone } from '@/platform/time-zone';
import { Icon, type Glyph } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { isOccasionOpen } from './labels';

function Detail({ icon, label, text }: { icon: Glyph; label: string; text: string }): ReactNode {
  return (
    <Row gap="lg" role="group" aria-label={label}>
      <Icon glyph={icon} tone="brass" />
      <Column fill gap="none">
        <Text variant="small" tone="muted">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </Row>
  );
}

function describeSeats({ capacity, seats_left }: Occasion): string {
  return seats_left === 0
    ? 'Every seat is taken'
    : `${formatCount(seats_left, 'seat')} left of ${capacity}`;
}

interface OccasionDetailsProps {
  occasion: Occasion;
  location: string;
  /** The main action, shown while the occasion is open. */
  children?: ReactNode;
}

export function OccasionDetails({ occasion, location, children }: OccasionDetailsProps): ReactNode {
  const deviceTimeZone = useDeviceTimeZone();
  const localTimes = formatOccasionTimes(occasion, DEVICE_LOCALE);
  const deviceTimes = formatOccasionTimes(
    { ...occasion, time_zone: deviceTimeZone },
    DEVICE_LOCALE,
  );
  const isOpen = isOccasionOpen(occasion);
  return (
    <>
      {occasion.is_cancelled && <Notice tone="caution" message="This has been cancelled." />}
      {!isOpen && !occasion.is_cancelled && <Notice message="This has already taken place." />}
      <Column>
        <Detail
          icon={CalendarDays}
          label={`${getTimeZoneCity(occasion.time_zone)} time`}
          text={localTimes}
        />
        {deviceTimes !== localTimes && <Detail icon={Clock} label="Your time" text={deviceTimes} />}
        <Detail icon={MapPin} label="Where" text={location} />
        {isOpen && <Detail icon={Armchair} label="Seats" text={describeSeats(occasion)} />}
      </Column>
      {isOpen && (
        <Column gap="sm">
          {children}
          <Row>
            <DownloadButton
              variant="plain"
              icon={CalendarPlus}
              label="Add to calendar"
              endpoint={occasionEndpoints.getCalendarFile}
              input={{ id: occasion.id }}
            />
          </Row>
        </Column>
      )}
      {occasion.description !== '' && (
        <Section title="About">
          <Text selectable>{occasion.description}</Text>
        </Section>
      )}
    </>
  );
}
