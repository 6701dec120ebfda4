import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SegmentedChoice } from '../../components/SegmentedChoice';
import { Sheet } from '../../components/Sheet';
import type { TabScreenProps } from '../../navigation/routes';
import { PALETTES } from '../../theme/palette';
import { SCAN_MODES } from '../../types/batchEntry';
import { BatchBar } from '../batch/BatchBar';
import { BatchWakeLock } from '../batch/BatchWakeLock';
import { LatestReadCard } from '../batch/LatestReadCard';
import { useLatestWarning } from '../batch/useLatestWarning';
import { BarcodeCamera } from './BarcodeCamera';
import { CameraControls } from './CameraControls';
import { CameraNotice } from './CameraNotice';
import { CameraPrompt } from './CameraPrompt';
import { ManualEntryForm } from './ManualEntryForm';
import { ScanToolbar } from './ScanToolbar';
import { useCameraAccess } from './useCameraAccess';
import { useIsForeground } from './useIsForeground';
import { useOpenProduct } from './useOpenProduct';
import { useScanMode } from './useScanMode';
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
  const openProduct = useOpenProduct(navigation, () => setIsSheetOpen(false));
  const { mode, hasBatch, latestEntry, hasAcceptedPackInView, selectMode, submitSymbol, submitTypedBarcode } =
    useScanMode({ isFocused, isDecoding, onCheck: openProduct });
  const warningEntry = useLatestWarning();

  function submitSheet(barcode: string): void {
    submitTypedBarcode(barcode);
    if (mode !== 'check') setIsSheetOpen(false);
  }

  const modeControls = (
    <>
      <SegmentedChoice
        label={t('scan.modeLabel')}
        options={SCAN_MODES.map((value) => ({ value, label: t(`scan.modes.${value}`) }))}
        value={mode}
        onChange={selectMode}
      />
      {(hasBatch || mode !== 'check') && (
        <BatchBar
          mode={mode}
          warningEntry={warningEntry}
          onDone={() => (hasBatch ? navigation.navigate('BatchSummary') : selectMode('check'))}
        />
      )}
    </>
  );
  const latestRead = mode !== 'check' && (
    <View role="status">
      {latestEntry && (
        <LatestReadCard
          key={latestEntry.id}
          entry={latestEntry}
          shouldAnnounce={isFocused}
          onOpenProduct={(barcode) => navigation.navigate('ProductDetail', { barcode })}
        />
      )}
    </View>
  );
  const decodingStatus = hasAcceptedPackInView ? 'holding' : 'searching';
  return (
    <>
      {status === 'granted' || status === 'checking' ? (
        <View style={styles.cameraScreen}>
          {isFocused && <StatusBar style="light" />}
          {isVisible && mode !== 'check' && <BatchWakeLock latestEntryId={latestEntry?.id} />}
          <BarcodeCamera
            isActive={isVisible && status === 'granted'}
            isTorchOn={isTorchOn}
            onDecode={submitSymbol}
            onReadyChange={setIsCameraReady}
            onFailure={reportFailure}
          />
          <Viewfinder
            instruction={t(`scan.instructions.${mode}`)}
            status={isCameraReady ? decodingStatus : 'starting'}
            isSweeping={isDecoding && !hasAcceptedPackInView}
          />
          <CameraControls
            header={modeControls}
            footer={
              <>
                {latestRead}
                <ScanToolbar
                  isTorchOn={isTorchOn}
                  onToggleTorch={() => setIsTorchOn(!isTorchOn)}
                  onEnterManually={() => setIsSheetOpen(true)}
                />
              </>
            }
          />
        </View>
      ) : (
        <ScrollScreen title={t('common.tabs.scan')}>
          {modeControls}
          {status === 'undetermined' ? (
            <>
              {latestRead}
              <CameraPrompt onRequestAccess={requestAccess} onEnterManually={() => setIsSheetOpen(true)} />
            </>
          ) : (
            <>
              <CameraNotice reason={status} onRetry={canRequest ? requestAccess : undefined} />
              {latestRead}
              <Card>
                <ManualEntryForm onSubmit={submitTypedBarcode} />
              </Card>
            </>
          )}
        </ScrollScreen>
      )}
      {isSheetOpen && isFocused && (
        <Sheet title={t('scan.manual.title')} onClose={() => setIsSheetOpen(false)}>
          <ManualEntryForm autoFocus onSubmit={submitSheet} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  cameraScreen: { flex: 1, backgroundColor: PALETTES.dark.background },
});
