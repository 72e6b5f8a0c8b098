import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Card } from '@/frontend/components/common/Card';
import { Txt } from '@/frontend/components/common/Txt';
import { corner, gap, palette } from '@/frontend/theme';

interface CodePosterProps {
  schoolName: string;
  code: string;
}

/** Sized from the window, so that it can be read from the back of a classroom when projected. */
export function CodePoster({ schoolName, code }: CodePosterProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const room = width - 4 * gap.lg;
  const qrSize = wide ? Math.min(room * 0.42, height * 0.58) : Math.min(room, height * 0.4);
  const fontSize = (wide ? room - qrSize - gap.lg : room) / 4.6;

  return (
    <Card style={[styles.poster, wide && styles.wide]}>
      <View style={[styles.texts, wide && styles.beside]}>
        <Txt heading={2} size={wide ? 'display' : 'title'} center>
          {schoolName}
        </Txt>
        <View
          accessible
          role="img"
          aria-label={t('schoolCode.digits', { digits: [...code].join(' ') })}
        >
          <Txt
            size="giant"
            color="brand"
            center
            allowFontScaling={false}
            style={[styles.digits, { fontSize, lineHeight: fontSize * 1.2 }]}
          >
            {code.slice(0, 3)} {code.slice(3)}
          </Txt>
        </View>
        <Txt color="inkSoft" center>
          {t('schoolCode.howTo')}
        </Txt>
      </View>
      <View accessible role="img" aria-label={t('schoolCode.qr')} style={styles.qr}>
        <QRCode
          value={code}
          size={qrSize}
          ecl="H"
          quietZone={qrSize / 8}
          color={palette.ink}
          backgroundColor={palette.field}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  poster: { alignItems: 'center', gap: gap.lg, padding: gap.lg, borderRadius: corner.sheet },
  wide: { flexDirection: 'row' },
  texts: { maxWidth: '100%', gap: gap.xs },
  beside: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
  qr: { overflow: 'hidden', borderRadius: corner.card },
});
