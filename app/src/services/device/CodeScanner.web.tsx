import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { closeStream, openStream } from './browser/mediaStream';
import type * as Phone from './CodeScanner';
import { DeviceError } from './deviceError';

const PAUSE_MS = 200;

async function scan(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onScan: (code: Phone.ScannedCode) => void,
) {
  const stream = await openStream({
    video: { facingMode: 'environment', width: { ideal: 1280 } },
  });
  try {
    if (!signal.aborted) video.srcObject = stream;
    const { readCode } = await import('./browser/readCode');
    while (!signal.aborted) {
      const code = await readCode(video);
      if (code && !signal.aborted) onScan(code);
      await new Promise(resolve => setTimeout(resolve, PAUSE_MS));
    }
  } finally {
    closeStream(stream);
  }
}

export const CodeScanner: typeof Phone.CodeScanner = function CodeScanner({
  label,
  style,
  onScan,
  onError,
}) {
  const video = useRef<HTMLVideoElement>(null);
  const found = useEffectEvent(onScan);
  const report = useEffectEvent(onError);

  useEffect(() => {
    const mounted = new AbortController();
    scan(video.current!, mounted.signal, code => found(code)).catch(error => {
      if (mounted.signal.aborted) return;
      report(error instanceof DeviceError ? error : new DeviceError('failed'));
    });
    return () => mounted.abort();
  }, []);

  return (
    <View style={style}>
      <video
        ref={video}
        aria-label={label}
        autoPlay
        muted
        playsInline
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          objectFit: 'cover',
        }}
      />
    </View>
  );
};
