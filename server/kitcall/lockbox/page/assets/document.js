/** `reason` is a key of the page's messages. */
export class ShareError extends Error {
  constructor(reason) {
    super(`Cannot open the shared document: ${reason}`);
    this.reason = reason;
  }
}

// 32 bytes in base64url.
const SECRET_PATTERN = /^[\w-]{43}$/;

function decodeBase64(text) {
  const binary = atob(text.replaceAll('-', '+').replaceAll('_', '/'));
  return Uint8Array.from(binary, character => character.charCodeAt(0));
}

async function postToken(path, token) {
  const response = await fetch(path, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({token}),
  });
  if (!response.ok) {
    throw new ShareError(response.status === 410 ? 'expired' : 'unreachable');
  }
  return response;
}

async function decryptContent(encodedKey, encodedIv, ciphertext) {
  try {
    const key = await crypto.subtle.importKey(
      'raw',
      decodeBase64(encodedKey),
      'AES-GCM',
      false,
      ['decrypt'],
    );
    return await crypto.subtle.decrypt(
      {name: 'AES-GCM', iv: decodeBase64(encodedIv)},
      key,
      ciphertext,
    );
  } catch {
    throw new ShareError('undecryptable');
  }
}

/** Returns the details and decrypted content of the document that `fragment` names. */
export async function fetchDocument(fragment) {
  const parameters = new URLSearchParams(fragment);
  const token = parameters.get('token') ?? '';
  const key = parameters.get('key') ?? '';
  if (!SECRET_PATTERN.test(token)) {
    throw new ShareError('incomplete');
  }
  if (!window.isSecureContext) {
    throw new ShareError('insecure');
  }

  const details = await (await postToken('share/document', token)).json();
  if (!SECRET_PATTERN.test(key)) {
    throw new ShareError('incomplete');
  }
  const response = await postToken('share/ciphertext', token);
  const content = await decryptContent(
    key,
    details.iv,
    await response.arrayBuffer(),
  );
  return {...details, content};
}
