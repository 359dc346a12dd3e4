import { useQuery } from '@tanstack/react-query';
import { downloadFile } from '../services/file.service';

/** Downloads the server's file to the phone once, since its bytes never change. The data is {uri, name, mime}. */
export const useDownloadedFile = ({ id, name, mime }) =>
    useQuery({
        queryKey: ['download', id, name],
        queryFn: () => downloadFile({ path: `/files/${id}`, name, mime }),
        staleTime: 'static',
    });
