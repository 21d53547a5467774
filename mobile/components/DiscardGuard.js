import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useIsKiosk } from '../hooks/kiosk/useKiosk.js';
import { strings } from '../locales/index.js';
import { ConfirmDialog } from './ConfirmDialog.js';

/** While `when` holds, leaving the screen by any way asks first. A kiosk must be able to clear itself. */
export function DiscardGuard({ when }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  const isKiosk = useIsKiosk();
  usePreventRemove(when && !isKiosk, ({ data }) => setLeaving(data.action));

  return (
    <ConfirmDialog
      visible={leaving !== null}
      {...strings.common.discardChanges}
      onConfirm={() => navigation.dispatch(leaving)}
      onCancel={() => setLeaving(null)}
    />
  );
}
