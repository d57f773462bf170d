import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitAsset from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** A separate file for the web, because CanvasKit imports modules that an iOS bundle lacks. */
export function loadSkia(): Promise<void> {
  return LoadSkiaWeb({ locateFile: () => Asset.fromModule(canvasKitAsset).uri });
}
