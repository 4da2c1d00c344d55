import { useMutation } from '@tanstack/react-query';
import { MINUTE } from '@twinlatch/rules';
import { useApi } from '../../hooks/api';
import { printPdf, shareFile } from '../../services/files';
import { toast } from './Toasts';

// A year of a busy register takes the server longer than an ordinary call is given.
const FILE_TIMEOUT_MS = 3 * MINUTE;

/** A mutation that fetches `{ path, params }` and shares or saves the file, or with `print: true` prints it. */
export function useExport() {
  const api = useApi();
  return useMutation({
    mutationFn: async ({ path, params, print }) =>
      (print ? printPdf : shareFile)(await api.download(path, params, { timeout: FILE_TIMEOUT_MS })),
    onError: toast.failed,
  });
}
