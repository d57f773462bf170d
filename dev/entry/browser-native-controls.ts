import { Fragment } from 'react';

import { BrowserScreenContainer, BrowserSheetContainer } from './BrowserContainers';
import { showBrowserDialog } from './BrowserDialogHost';
import { BrowserTimeWheel } from './BrowserTimeWheel';
import type { NativeControls } from '../../src/platform/native-controls';

export const browserNativeControls: NativeControls = {
  TimeWheel: BrowserTimeWheel,
  ScreenContainer: BrowserScreenContainer,
  SheetContainer: BrowserSheetContainer,
  ToastContainer: Fragment,
  showDialog: showBrowserDialog,
};
