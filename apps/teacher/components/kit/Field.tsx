import { LANGUAGES, scriptOf } from '@tasmee/rules';
import { useState, type ReactNode } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { RADIUS } from '@/constants/metrics';
import { themed, useLook } from '@/hooks/useLook';
import { useText } from '@/hooks/useText';
import { typeface } from '@/services/device/fonts';
import { RoundButton } from './Button';
import { Column, Inline } from './Layout';
import { Text } from './Text';

export interface Labelling {
  label: string;
  hint?: string | false;
  error?: string;
}

/** A control with its label above, and its error or hint below. */
export function Labelled({ label, hint, error, children }: Labelling & { children: ReactNode }) {
  return (
    <Column gap={6}>
      <Text variant="control" colour="quiet">
        {label}
      </Text>
      {children}
      {!!(error ?? hint) && (
        <Text variant="detail" colour={error ? 'bad' : 'quiet'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      )}
    </Column>
  );
}

const exact = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { ...exact, inputMode: 'email', autoComplete: 'email' },
  password: { ...exact, autoComplete: 'current-password' },
  newPassword: { ...exact, autoComplete: 'new-password' },
  link: { ...exact, inputMode: 'url' },
  search: { ...exact, inputMode: 'search' },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  whole: { inputMode: 'numeric', selectTextOnFocus: true },
  lines: { multiline: true, textAlignVertical: 'top' },
  list: { multiline: true, textAlignVertical: 'top', autoCapitalize: 'words', autoCorrect: false },
  message: { multiline: true, textAlignVertical: 'center' },
} satisfies Record<string, TextInputProps>;

interface InputProps extends Pick<TextInputProps, 'placeholder' | 'onSubmitEditing' | 'autoFocus'> {
  label: string;
  value: string;
  onChange: (text: string) => void;
  kind?: keyof typeof KINDS;
  invalid?: boolean;
  centred?: boolean;
  disabled?: boolean;
}

/** The box alone, for where its purpose shows without a label. */
export function Input({ label, value, onChange, kind = 'text', invalid, centred, disabled, ...rest }: InputProps) {
  const styles = useStyles();
  const { palette, rtl } = useLook();
  const { t, locale } = useText();
  const [revealed, setRevealed] = useState(false);
  const [focused, setFocused] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Inline
      gap={0}
      style={[styles.box, focused && styles.focused, invalid && styles.invalid, disabled && styles.disabled]}
    >
      <TextInput
        {...KINDS[kind]}
        {...rest}
        {...(Platform.OS === 'web' && { 'aria-invalid': invalid, disabled, dir: value || !rtl ? 'auto' : 'rtl' })}
        aria-label={label}
        value={value}
        readOnly={disabled}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        secureTextEntry={secret && !revealed}
        placeholderTextColor={palette.quiet}
        style={[
          styles.input,
          kind === 'lines' && styles.tall,
          kind === 'list' && [styles.tall, styles.list],
          kind === 'message' && styles.grows,
          typeface(centred ? 18 : 16, !!centred, value ? scriptOf(value) : LANGUAGES[locale].script),
          { textAlign: centred ? 'center' : rtl ? 'right' : 'left' },
        ]}
      />
      {secret && (
        <RoundButton
          kind="bare"
          icon={revealed ? 'eye-off' : 'eye'}
          label={t(revealed ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      )}
    </Inline>
  );
}

export function Field({ hint, error, ...input }: InputProps & Labelling) {
  return (
    <Labelled label={input.label} hint={hint} error={error}>
      <Input {...input} invalid={!!error} />
    </Labelled>
  );
}

export const useInputBox = () => useStyles().box;

const useStyles = themed((palette) => ({
  box: {
    minHeight: 50,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.ink },
  invalid: { borderColor: palette.bad },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 14,
    color: palette.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  list: { height: 200 },
  disabled: { backgroundColor: palette.band },
  grows: { maxHeight: 140, paddingVertical: 12, ...(Platform.OS === 'web' && { fieldSizing: 'content' }) },
  tall: { minHeight: 96, paddingVertical: 10 },
}));
