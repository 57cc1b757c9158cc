import { useNavigation, useRoute } from '@react-navigation/native';
import { useWidthClass } from '../theme';

/** On a desktop a list opens a record beside itself, named in the URL; elsewhere, on its own screen. */
export function useRecordPane(openScreen: (id: string) => void): {
  openId: string | undefined;
  open: (id: string) => void;
} {
  const navigation = useNavigation<{ setParams(params: { open?: string }): void }>();
  const params = useRoute().params as { open?: string } | undefined;
  const { desktop } = useWidthClass();
  return desktop
    ? { openId: params?.open, open: (id) => navigation.setParams({ open: id }) }
    : { openId: undefined, open: openScreen };
}
