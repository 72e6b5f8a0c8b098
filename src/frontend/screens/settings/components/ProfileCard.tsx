import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/frontend/components/common/Card';
import { Tag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { useMe } from '@/frontend/hooks/useMe';
import { useFormats } from '@/frontend/i18n/format';
import { corner, gap, palette } from '@/frontend/theme';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const me = useMe();
  const lines = [me.school?.name, formats.seat(me), me.email].filter(Boolean);
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.initial}>
        <Txt size="title" color="cream" allowFontScaling={false}>
          {[...me.nickname][0]}
        </Txt>
      </View>
      <View style={styles.texts}>
        <View style={styles.name}>
          <Txt heading={2} size="title" style={styles.nickname}>
            {me.nickname}
          </Txt>
          <Tag label={t(`common.role.${me.role}`)} />
        </View>
        {lines.map((line) => (
          <Txt key={line} size="small" color="inkSoft">
            {line}
          </Txt>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: gap.md },
  initial: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: palette.brand,
  },
  texts: { flex: 1, gap: 2 },
  name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: gap.sm },
  nickname: { flexShrink: 1 },
});
