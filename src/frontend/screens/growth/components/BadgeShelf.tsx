import type { LucideIcon } from 'lucide-react-native';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CallAnswer } from '@/contract';
import { BADGE_TYPES, type BadgeType } from '@/domain/badges';
import { localDate } from '@/domain/schoolTime';
import { Card } from '@/frontend/components/common/Card';
import { IconDisc } from '@/frontend/components/common/IconDisc';
import { Section } from '@/frontend/components/common/Section';
import { Tag } from '@/frontend/components/common/Tag';
import { Txt } from '@/frontend/components/common/Txt';
import { useSchoolTimeZone } from '@/frontend/hooks/useSchoolToday';
import { useFormats } from '@/frontend/i18n/format';
import { gap } from '@/frontend/theme';

export const BADGE_ICONS: Record<BadgeType, LucideIcon> = {
  streak7: Flame,
  streak30: Crown,
  perfect10: Star,
  catM: HeartHandshake,
  catR: ClipboardCheck,
  catS: ShieldCheck,
};

/** All six, so that those still to earn say how. */
export function BadgeShelf({ badges }: Pick<CallAnswer<'growth'>, 'badges'>): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const timeZone = useSchoolTimeZone();
  const { fontScale } = useWindowDimensions();
  return (
    <Section title={t('growth.badges.title', { earned: badges.length, all: BADGE_TYPES.length })}>
      <View role="list" style={styles.shelf}>
        {BADGE_TYPES.map((type) => {
          const earned = badges.find((badge) => badge.type === type);
          return (
            <Card
              key={type}
              accessible
              role="listitem"
              style={[styles.badge, { minWidth: 130 * fontScale }]}
            >
              <IconDisc icon={BADGE_ICONS[type]} tone={earned ? 'gold' : 'neutral'} size={56} />
              <Txt size="strong" center>
                {t(`common.badge.${type}.name`)}
              </Txt>
              <Txt size="small" color="inkSoft" center style={styles.detail}>
                {t(`common.badge.${type}.detail`)}
              </Txt>
              {earned ? (
                <Tag
                  tone="good"
                  label={t('growth.badges.earned', {
                    date: formats.day(localDate(new Date(earned.earnedAt), timeZone)),
                  })}
                />
              ) : (
                <Tag tone="neutral" label={t('growth.badges.notYet')} />
              )}
            </Card>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  badge: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: gap.sm,
    paddingHorizontal: gap.row,
  },
  detail: { flexGrow: 1 },
});
