import { usePathname } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactNode, useEffect } from 'react';
import { Toaster } from 'sonner-native';

import { SHEET_ROUTES } from './routes';
import { useNativeControls } from '../../state/use-native-controls';
import { useServices } from '../../state/use-services';
import { Icon } from '../../ui/Icon';
import { colors, layout, radii, sizes, spacing, typography } from '../../ui/theme';
import { showErrorToast } from '../../ui/toasts';
import { useScreenInsets } from '../../ui/use-screen-insets';

const MAX_FONT_SCALE = 1.6;

const ICONS = {
  success: <Icon icon={CircleCheck} color={colors.climate} />,
  info: <Icon icon={Info} />,
  error: <Icon icon={CircleAlert} color={colors.alert} />,
};

const TOAST_OPTIONS = {
  style: {
    backgroundColor: colors.tabSelected,
    borderRadius: radii.tile,
    marginHorizontal: layout.screenMargin,
  },
  titleStyle: { ...typography.label, fontWeight: 'normal' },
  descriptionStyle: { ...typography.note, color: colors.onImage },
} as const;

const WRITE_FAILURE_DESCRIPTIONS = {
  storage_full: 'Your iPhone’s storage is full. Free up some space and try again.',
  storage_failed: 'Your earlier data is unchanged. Please try again.',
};

/** Shows toasts, except on the bedside screen, where their light could wake the sleeper. */
export function ToastHost(): ReactNode {
  const { database } = useServices();
  const { ToastContainer } = useNativeControls();
  const routeName = usePathname().slice(1);
  const isBedside = routeName === 'bedside';
  const toolbarTop = useScreenInsets().top + (SHEET_ROUTES.includes(routeName) ? spacing.xl : 0);
  // Below the toolbar, so that a toast never covers Back or Close.
  const offset = toolbarTop + sizes.touchTarget + spacing.xs;

  useEffect(
    () =>
      database.events.on('writeFailure', ({ code }) =>
        showErrorToast('Couldn’t save', WRITE_FAILURE_DESCRIPTIONS[code]),
      ),
    [database],
  );

  if (isBedside) return null;
  return (
    <Toaster
      ToasterOverlayWrapper={ToastContainer}
      theme="dark"
      offset={offset}
      icons={ICONS}
      toastOptions={TOAST_OPTIONS}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    />
  );
}
