import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useEffect, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { loadDecoder } from './loadDecoder';

interface Props {
  isActive: boolean;
  isTorchOn: boolean;
  /** Receives every decoded symbol, many times a second. */
  onDecode: (text: string, format: string) => void;
  /** Receives true when both the camera and the decoder are running. Must be stable. */
  onReadyChange: (isReady: boolean) => void;
  /** Must be stable. */
  onFailure: () => void;
}

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'datamatrix', 'code128', 'qr'],
};

export function BarcodeCamera({ isActive, isTorchOn, onDecode, onReadyChange, onFailure }: Props): ReactNode {
  const [phase, setPhase] = useState<'stopped' | 'starting' | 'running'>('stopped');
  const [isDecoderLoaded, setIsDecoderLoaded] = useState(false);
  // In a browser, CameraView never releases a stream that opens after it has unmounted.
  const canStop = phase === 'running' || (phase === 'starting' && Platform.OS !== 'web');
  if (isActive && phase === 'stopped') setPhase('starting');
  if (!isActive && canStop) setPhase('stopped');

  // In a browser, CameraView keeps the first `onBarcodeScanned` closure.
  const decodeHandlerRef = useRef<Props['onDecode']>(undefined);
  useLayoutEffect(() => {
    decodeHandlerRef.current = onDecode;
    return () => {
      decodeHandlerRef.current = undefined;
    };
  });

  useEffect(() => {
    loadDecoder().then(() => setIsDecoderLoaded(true), onFailure);
  }, [onFailure]);

  const isReady = phase === 'running' && isDecoderLoaded;
  useEffect(() => {
    onReadyChange(isReady);
    return () => onReadyChange(false);
  }, [isReady, onReadyChange]);

  function forwardResult({ raw, data, type }: BarcodeScanningResult): void {
    // On Android `data` is ML Kit's display value; only `raw` is certain to keep GS1 separators.
    decodeHandlerRef.current?.(raw ?? data, type);
  }

  if (phase === 'stopped') return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CameraView
        facing="back"
        enableTorch={isTorchOn && isReady}
        barcodeScannerSettings={SCANNER_SETTINGS}
        onBarcodeScanned={forwardResult}
        onCameraReady={() => setPhase('running')}
        onMountError={onFailure}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}
