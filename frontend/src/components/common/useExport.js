import { useMutation } from '@tanstack/react-query';
import { useApi } from '../../hooks/api';
import { printPdf, shareFile } from '../../services/files';
import { toast } from './Toasts';

/** A mutation that fetches `{ path, params }` and shares or saves the file, or with `print: true` prints it. */
export function useExport() {
  const api = useApi();
  return useMutation({
    mutationFn: async ({ path, params, print }) =>
      (print ? printPdf : shareFile)(await api.download(path, params)),
    onError: toast.failed,
  });
}
