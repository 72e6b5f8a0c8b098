import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { corner, gap, palette, valuePalette } from '@/frontend/theme';
import { tones, type Tone } from './tones';
import { Txt } from './Txt';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

function Lozenge({
  label,
  icon: Icon,
  ink,
  wash,
}: TagProps & { ink: string; wash: string }): ReactElement {
  return (
    // The outer row keeps the tag as narrow as its text inside a column.
    <View style={styles.holder}>
      <View style={[styles.tag, { backgroundColor: wash }]}>
        {Icon && <Icon aria-hidden size={14} strokeWidth={2.5} color={ink} />}
        <Txt size="smallStrong" style={[styles.label, { color: ink }]}>
          {label}
        </Txt>
      </View>
    </View>
  );
}

/** A short status, such as "Done" or "Waiting". */
export function Tag({ tone = 'brand', ...rest }: TagProps): ReactElement {
  return <Lozenge {...rest} ink={palette[tones[tone].ink]} wash={tones[tone].wash} />;
}

/** A rule's value: its letter and its name. */
export function ValueTag({ value }: { value: keyof typeof valuePalette }): ReactElement {
  const { t } = useTranslation();
  return <Lozenge label={`${value} ${t(`common.value.${value}`)}`} {...valuePalette[value]} />;
}

const styles = StyleSheet.create({
  holder: { flexDirection: 'row', flexShrink: 1 },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.xs,
    paddingHorizontal: gap.sm + 2,
    paddingVertical: 3,
    borderRadius: corner.control,
  },
  label: { flexShrink: 1 },
});
