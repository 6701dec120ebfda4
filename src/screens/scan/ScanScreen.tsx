import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Sheet } from '../../components/Sheet';
import type { TabScreenProps } from '../../navigation/routes';
import { PALETTES } from '../../theme/palette';
import { parsePackCode } from '../../utils/parsePackCode';
import { BarcodeCamera } from './BarcodeCamera';
import { CameraControls } from './CameraControls';
import { CameraNotice } from './CameraNotice';
import { CameraPrompt } from './CameraPrompt';
import { ManualEntryForm } from './ManualEntryForm';
import { ScanToolbar } from './ScanToolbar';
import { useCameraAccess } from './useCameraAccess';
import { useIsForeground } from './useIsForeground';
import { useOpenProduct } from './useOpenProduct';
import { useReadGate } from './useReadGate';
import { Viewfinder } from './Viewfinder';

export function ScanScreen({ navigation }: TabScreenProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const isFocused = useIsFocused();
  const isVisible = useIsForeground() && isFocused;
  const { status, canRequest, requestAccess, reportFailure } = useCameraAccess(isVisible);
  const isDecoding = isVisible && isCameraReady && !isSheetOpen;
  const { readGate, hasAcceptedPackInView } = useReadGate(isDecoding);
  const openProduct = useOpenProduct(navigation, () => setIsSheetOpen(false));

  function handleDecodedSymbol(text: string, format: string): void {
    const code = isDecoding ? parsePackCode(text, format) : undefined;
    const outcome = code && readGate.submitRead(code);
    if (outcome?.kind === 'accepted') openProduct(outcome.code);
  }

  function handleTypedBarcode(barcode: string): void {
    readGate.markAccepted(barcode);
    openProduct({ barcode });
  }

  const decodingStatus = hasAcceptedPackInView ? 'holding' : 'searching';
  return (
    <>
      {status === 'granted' || status === 'checking' ? (
        <View style={styles.cameraScreen}>
          {isFocused && <StatusBar style="light" />}
          <BarcodeCamera
            isActive={isVisible && status === 'granted'}
            isTorchOn={isTorchOn}
            onDecode={handleDecodedSymbol}
            onReadyChange={setIsCameraReady}
            onFailure={reportFailure}
          />
          <Viewfinder
            instruction={t('scan.instructions.check')}
            status={isCameraReady ? decodingStatus : 'starting'}
            isSweeping={isDecoding}
          />
          <CameraControls
            header={null}
            footer={
              <ScanToolbar
                isTorchOn={isTorchOn}
                onToggleTorch={() => setIsTorchOn(!isTorchOn)}
                onEnterManually={() => setIsSheetOpen(true)}
              />
            }
          />
        </View>
      ) : (
        <ScrollScreen title={t('common.tabs.scan')}>
          {status === 'undetermined' ? (
            <CameraPrompt onRequestAccess={requestAccess} onEnterManually={() => setIsSheetOpen(true)} />
          ) : (
            <>
              <CameraNotice reason={status} onRetry={canRequest ? requestAccess : undefined} />
              <Card>
                <ManualEntryForm onSubmit={handleTypedBarcode} />
              </Card>
            </>
          )}
        </ScrollScreen>
      )}
      {isSheetOpen && isFocused && (
        <Sheet title={t('scan.manual.title')} onClose={() => setIsSheetOpen(false)}>
          <ManualEntryForm autoFocus onSubmit={handleTypedBarcode} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cameraScreen: { flex: 1, backgroundColor: PALETTES.dark.background },
});
