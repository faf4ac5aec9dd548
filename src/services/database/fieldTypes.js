// A table declaration maps each field to one of these types.
export const SCALAR = { encodeValue: (value) => value, decodeValue: (value) => value };
export const BOOLEAN = { encodeValue: Number, decodeValue: Boolean };
export const JSON_TEXT = { encodeValue: JSON.stringify, decodeValue: JSON.parse };

// An encrypted field is serialised as JSON, which also preserves lone surrogates and a leading BOM. Its emptyValue is stored as NULL.
export const ENCRYPTED_TEXT = { ...JSON_TEXT, isEncrypted: true, emptyValue: "" };
export const ENCRYPTED_ARRAY = { ...JSON_TEXT, isEncrypted: true, emptyValue: [] };
export const ENCRYPTED_OBJECT = { ...JSON_TEXT, isEncrypted: true, emptyValue: {} };
