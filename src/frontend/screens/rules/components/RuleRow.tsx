import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '@/frontend/components/common/IconButton';
import { Tag, ValueTag } from '@/frontend/components/common/Tag';
import { Toggle } from '@/frontend/components/common/Toggle';
import { Txt } from '@/frontend/components/common/Txt';
import { depth, frame, gap, palette } from '@/frontend/theme';
import type { EditableRule } from '../arrangement';
import { MoveButtons, type Position } from './MoveButtons';

interface RuleRowProps {
  rule: EditableRule;
  lifted: boolean;
  /** Given while reordering: arrows then take the place of edit and delete. */
  position?: Position;
  onGrab: () => void;
  onSwitch: (active: boolean) => void;
  onEdit: () => void;
  onDelete: () => void;
}

export function RuleRow({
  rule,
  lifted,
  position,
  onGrab,
  onSwitch,
  onEdit,
  onDelete,
}: RuleRowProps): ReactElement {
  const { t } = useTranslation();
  const { text, active } = rule;
  return (
    <View style={[styles.row, lifted && styles.lifted]}>
      <View
        aria-hidden
        testID={`handle ${text}`}
        onStartShouldSetResponder={() => true}
        onResponderGrant={() => onGrab()}
        style={[styles.handle, Platform.OS === 'web' && grabbable]}
      >
        <GripVertical size={20} color={palette.outline} />
      </View>
      <View style={styles.content}>
        <View style={styles.line}>
          <Txt color={active ? 'ink' : 'inkSoft'} style={styles.text}>
            {text}
          </Txt>
          <Toggle label={text} on={active} onChange={onSwitch} />
        </View>
        <View style={styles.line}>
          <View style={styles.tags}>
            <ValueTag value={rule.value} />
            {!active && <Tag tone="neutral" label={t('rules.off')} />}
          </View>
          <View style={styles.actions}>
            {position ? (
              <MoveButtons name={text} {...position} />
            ) : (
              <>
                <IconButton
                  icon={Pencil}
                  label={t('rules.rule.editNamed', { text })}
                  onPress={onEdit}
                />
                <IconButton
                  icon={Trash2}
                  color="inkSoft"
                  label={t('rules.rule.deleteNamed', { text })}
                  onPress={onDelete}
                />
              </>
            )}
          </View>
        </View>
      </View>
    </View>
  );
}

// Without `touchAction`, a browser scrolls the page instead of letting the row follow a finger.
const grabbable = { touchAction: 'none', cursor: 'grab', userSelect: 'none' } as object;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
    backgroundColor: palette.card,
  },
  lifted: { backgroundColor: palette.field, ...depth.floating },
  handle: { width: frame.target, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, paddingTop: gap.sm, paddingRight: gap.row },
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  text: { flex: 1 },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs },
  actions: { flexDirection: 'row', marginRight: -gap.sm },
});
