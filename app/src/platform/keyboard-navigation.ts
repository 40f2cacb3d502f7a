/** iOS and Android move focus and activate controls themselves. Only the web twin adds props. */
import type { PressableProps, Role, TextInputProps, ViewProps } from 'react-native';

export const TEXT_INPUT_KEY_PROPS: TextInputProps = {};

export const getControlKeyProps: (role: Role) => PressableProps = () => ({});

export const useFocusRegion: (contentKey: string | undefined) => ViewProps = () => ({});
