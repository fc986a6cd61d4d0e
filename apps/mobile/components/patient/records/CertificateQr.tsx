import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

const MAX_SIZE = 340;
/** At least the four modules that scanners need, for any payload as long as a certificate's. */
const QUIET_SHARE = 0.07;

/** A certificate's code is dense, so it takes all the width there is. */
export function CertificateQr({ payload }: { payload: string }): ReactElement {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const size = Math.floor(Math.min(width || MAX_SIZE, MAX_SIZE));
  return (
    <View
      accessible
      role="img"
      aria-label={t('covid.qrLabel')}
      className="items-center overflow-hidden"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <QRCode value={payload} size={size} quietZone={size * QUIET_SHARE} />
    </View>
  );
}
