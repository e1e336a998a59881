import { z } from "zod";
import { getPlacementId } from "../placementId";
import {
  backgroundSchema,
  boardNameSchema,
  magnetDetailsSchema,
  magnetImageSchema,
  transformSchema,
} from "../schemas";

const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

const versionSchema = z.object({ id: z.uuid(), updatedAt: z.iso.datetime() });
const createdRecordSchema = versionSchema.extend({ createdAt: z.iso.datetime() });

// SQLite measures text up to its first NUL, so such a name would fail the column's constraint.
const hasStorableName = ({ name }) => !name.startsWith("\0");

const RECORD_SCHEMAS = {
  magnet: createdRecordSchema
    .and(magnetDetailsSchema)
    .and(magnetImageSchema)
    .refine(hasStorableName),
  board: createdRecordSchema
    .extend({ name: boardNameSchema, sortIndex: z.int() })
    .and(backgroundSchema)
    .refine(hasStorableName),
  placement: versionSchema
    .extend({ boardId: z.uuid(), magnetId: z.uuid(), ...transformSchema.shape })
    .refine(({ id, boardId, magnetId }) => id === getPlacementId(boardId, magnetId)),
};

export function encodeRecord({ deviceId, syncState, deleted, ...fields }) {
  const content = deleted ? { id: fields.id, updatedAt: fields.updatedAt } : fields;
  return new TextEncoder().encode(JSON.stringify(content));
}

/** Returns the record in `bytes`. Throws unless it is valid and is the version that `file` names. */
export function decodeRecord(file, bytes) {
  const schema = file.deleted ? versionSchema : RECORD_SCHEMAS[file.entity];
  const fields = schema.parse(JSON.parse(new TextDecoder().decode(bytes)));
  if (fields.id !== file.id || fields.updatedAt !== file.updatedAt) {
    throw new RangeError(
      `id ${fields.id} or updatedAt ${fields.updatedAt} contradicts ${file.key}`,
    );
  }
  return { ...fields, deviceId: file.deviceId, deleted: file.deleted };
}

export function getImageSignature(assetName) {
  return assetName.endsWith(".png") ? PNG_SIGNATURE : JPEG_SIGNATURE;
}

/** Returns `bytes`. Throws unless they begin as the image format that `file` names. */
export function validateImage(file, bytes) {
  if (!getImageSignature(file.assetName).every((byte, index) => bytes[index] === byte)) {
    throw new RangeError(`${file.key} lacks the signature of its image format`);
  }
  return bytes;
}
