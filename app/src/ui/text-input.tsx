import Search from 'lucide-react-native/icons/search';
import type { ReactNode, Ref } from 'react';
import {
  TextInput as NativeTextInput,
  View,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { TEXT_INPUT_KEY_PROPS } from '@/platform/keyboard-navigation';
import { Icon } from './icon';
import { createStyleHook, fonts, radius, space, TOUCH_TARGET, usePalette } from './theme';

export const useInputStyles = createStyleHook((palette) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: palette.controlBorder,
    backgroundColor: palette.surface,
  },
  text: { fontFamily: fonts.regular, fontSize: 16, color: palette.ink },
  multiline: {
    minHeight: 112,
    paddingVertical: space.md,
    lineHeight: 24,
    textAlignVertical: 'top',
  },
  invalid: { borderColor: palette.danger },
  search: { paddingLeft: 42 },
  searchIcon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));

export interface TextInputProps extends NativeTextInputProps {
  label: string;
  isInvalid?: boolean;
  ref?: Ref<NativeTextInput>;
}

export function TextInput({ label, isInvalid, style, ...props }: TextInputProps): ReactNode {
  const styles = useInputStyles();
  const palette = usePalette();
  return (
    <NativeTextInput
      aria-label={label}
      aria-invalid={isInvalid}
      placeholderTextColor={palette.muted}
      {...TEXT_INPUT_KEY_PROPS}
      {...props}
      style={[
        styles.box,
        styles.text,
        props.multiline && styles.multiline,
        isInvalid && styles.invalid,
        style,
      ]}
    />
  );
}

export function SearchInput({
  label,
  value,
  onChange,
}: {
  label: string;
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  const styles = useInputStyles();
  return (
    <View>
      <TextInput
        role="searchbox"
        label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        maxLength={200}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={styles.search}
      />
      <View style={styles.searchIcon}>
        <Icon glyph={Search} size={18} />
      </View>
    </View>
  );
}
