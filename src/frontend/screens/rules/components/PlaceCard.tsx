import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type { EditablePlace } from '@/contract/calls/rules';
import { LIMITS } from '@/contract/limits';
import { Button } from '@/frontend/components/common/Button';
import { cardSurface } from '@/frontend/components/common/Card';
import { IconButton } from '@/frontend/components/common/IconButton';
import { Txt } from '@/frontend/components/common/Txt';
import { frame, gap, palette } from '@/frontend/theme';
import { idsAfterMove, type QuickEdit } from '../arrangement';
import { MoveButtons, type Position } from './MoveButtons';
import { RuleRow } from './RuleRow';
import type { RulesSheet } from './RulesSheets';

interface PlaceCardProps {
  place: EditablePlace;
  /** Given while reordering. */
  position?: Position;
  onChange: (edit: QuickEdit) => void;
  onOpen: (sheet: RulesSheet) => void;
  onDragging: (dragging: boolean) => void;
}

const handleColumn = { left: 0, width: frame.target };

// Each place has a list of its own that never scrolls: in a browser the library measures the
// rows of a scrolled list wrongly.
export function PlaceCard({
  place,
  position,
  onChange,
  onOpen,
  onDragging,
}: PlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const { name, rules } = place;
  const move = (from: number, to: number): void => {
    if (from !== to) onChange({ kind: 'orderRules', ids: idsAfterMove(rules, from, to) });
  };

  return (
    <View style={cardSurface}>
      <View style={styles.heading}>
        <Txt heading={2} size="lead" style={styles.name}>
          {name}
        </Txt>
        {position ? (
          <MoveButtons name={name} {...position} />
        ) : (
          <IconButton
            icon={Pencil}
            label={t('rules.place.editNamed', { name })}
            onPress={() => onOpen({ kind: 'place', place })}
          />
        )}
      </View>
      <DraggableFlatList
        data={rules}
        keyExtractor={({ id }) => id}
        initialNumToRender={LIMITS.rules}
        // In a browser, a list with scrolling off also stops the page from scrolling under a finger.
        scrollEnabled={Platform.OS === 'web'}
        dragHitSlop={handleColumn}
        onDragBegin={() => onDragging(true)}
        onRelease={() => onDragging(false)}
        onDragEnd={({ from, to }) => move(from, to)}
        renderItem={({ item: rule, drag, isActive }) => {
          const index = rules.indexOf(rule);
          return (
            <RuleRow
              rule={rule}
              lifted={isActive}
              position={position && { index, count: rules.length, onMove: (to) => move(index, to) }}
              onGrab={drag}
              onSwitch={(active) => onChange({ kind: 'switch', id: rule.id, active })}
              onEdit={() => onOpen({ kind: 'rule', placeId: place.id, rule })}
              onDelete={() => onOpen({ kind: 'deleteRule', rule })}
            />
          );
        }}
      />
      <View style={styles.foot}>
        <Button
          kind="quiet"
          icon={Plus}
          label={t('rules.rule.add')}
          aria-label={t('rules.rule.addTo', { place: name })}
          onPress={() => onOpen({ kind: 'rule', placeId: place.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', padding: gap.xs, paddingLeft: gap.md },
  name: { flex: 1 },
  foot: { borderTopWidth: 1, borderTopColor: palette.hairline },
});
