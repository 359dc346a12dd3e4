import { pipeline } from 'node:stream/promises';
import { toSafeFileName } from '@rekan/rules/files';

/** A download. `content` is a readable stream or an iterable of buffers; `sizeBytes` is optional. */
export class FileReply {
    constructor({ name, mime, sizeBytes, content }) {
        this.name = name;
        this.mime = mime;
        this.sizeBytes = sizeBytes;
        this.content = content;
    }

    send(response) {
        response.attachment(toSafeFileName(this.name, this.mime)).type(this.mime);
        if (this.sizeBytes !== undefined) {
            response.setHeader('Content-Length', this.sizeBytes);
        }
        return pipeline(this.content, response);
    }
}
