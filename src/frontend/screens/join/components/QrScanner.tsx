import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { schoolCode } from '@/contract/fields';
import { Banner } from '@/frontend/components/common/Banner';
import { Loading } from '@/frontend/components/common/Placeholder';
import { Txt } from '@/frontend/components/common/Txt';
import { corner, gap, palette } from '@/frontend/theme';
import { prepareQrDecoder } from './qrDecoder';

const QR_ONLY = { barcodeTypes: ['qr' as const] };

/** Calls `onCode` once, with the first school code that the camera sees. */
export function QrScanner({ onCode }: { onCode: (code: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [, askForCamera] = useCameraPermissions({ get: false });
  const [state, setState] = useState<'starting' | 'scanning' | 'failed'>('starting');
  const [sawOther, setSawOther] = useState(false);
  const found = useRef(false);

  useEffect(() => {
    Promise.all([askForCamera(), prepareQrDecoder()]).then(
      ([{ granted }]) => setState(granted ? 'scanning' : 'failed'),
      () => setState('failed'),
    );
  }, [askForCamera]);

  const read = ({ data }: { data: string }): void => {
    const code = schoolCode.safeParse(data).data;
    if (code === undefined) return setSawOther(true);
    if (found.current) return;
    found.current = true;
    onCode(code);
  };

  if (state === 'starting') return <Loading />;
  if (state === 'failed') return <Banner tone="danger" message={t('join.scan.noCamera')} />;
  return (
    <>
      <View aria-hidden style={styles.viewfinder}>
        <CameraView
          facing="back"
          barcodeScannerSettings={QR_ONLY}
          onBarcodeScanned={read}
          onMountError={() => setState('failed')}
          style={styles.camera}
        />
        <View style={styles.square} />
      </View>
      <Txt center role="status">
        {t(sawOther ? 'join.scan.notOurs' : 'join.scan.aim')}
      </Txt>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: corner.card,
    backgroundColor: palette.ink,
  },
  camera: { flex: 1 },
  square: {
    position: 'absolute',
    inset: gap.xl,
    borderRadius: corner.card,
    borderWidth: 3,
    borderColor: palette.gold,
  },
});
