import { MINUTE } from '@twinlatch/rules';
import { strFromU8 } from 'fflate';
import { appendFile } from '../services/formFile';
import { useApi, useRead } from './api';
import { useWard } from './session';

/** A stored photo as a data URI. An image view given its address would keep it in a cache that is not encrypted. */
export function usePhoto(path) {
  const api = useApi();
  async function queryFn() {
    const { bytes, type } = await api.download(path, null, { timeout: MINUTE });
    return `data:${type};base64,${btoa(strFromU8(bytes, true))}`;
  }
  return useRead(path, null, { queryFn, staleTime: 'static' });
}

/** Gives a function that uploads the JPEG at a local address, and answers with its `photo_path`. */
export function usePhotoUpload() {
  const api = useApi();
  const ward = useWard();
  return async (uri) => {
    const form = new FormData();
    form.append('ward_id', ward.id);
    await appendFile(form, { uri, name: 'photo.jpg', type: 'image/jpeg' });
    return (await api.upload('/photos', form, { timeout: MINUTE })).photo_path;
  };
}
