const downloads = new Map();

function pick(accept, multiple) {
  const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
  const describe = (blob) => {
    return { uri: URL.createObjectURL(blob), name: blob.name, size: blob.size, blob };
  };
  return new Promise((resolve) => {
    input.onchange = () => resolve([...input.files].map(describe));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

// XMLHttpRequest, since fetch does not tell an upload's progress.
function transfer(method, url, body, { onProgress, signal } = {}) {
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const request = Object.assign(new XMLHttpRequest(), { responseType: "blob" });
    const sender = body ? request.upload : request;
    sender.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onloadend = () => {
      if (request.status > 0) resolve(request);
      else reject(new Error("The transfer was cut off."));
    };
    signal?.addEventListener("abort", () => request.abort());
    request.open(method, url);
    request.send(body);
  });
}

async function uploadBytes(bytes, url, options) {
  return (await transfer("PUT", url, bytes, options)).status;
}

async function handToBrowser(uri) {
  const [name] = [...downloads].find(([, address]) => address === uri);
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  return true;
}

export const previewGallery = { savePhoto: handToBrowser };

/**
 * src/services/files.js for a browser, which cannot convert HEIC, shares by downloading, and loses
 * its picked files at a reload.
 */
export const previewFiles = {
  pickPhotos: async (maxCount) => (await pick("image/*", maxCount > 1)).slice(0, maxCount),
  pickVideo: () => pick("video/*", false),
  convertPhoto: async (file) => file,
  exists: (file) => file.blob instanceof Blob,
  md5Of: () => null,
  async read({ blob }, { start, length }) {
    return new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
  },
  upload: (file, url, options) => uploadBytes(file.blob, url, options),
  uploadBytes,
  discard: (file) => URL.revokeObjectURL(file.uri),
  discardAllBut() {},
  findDownload: (name) => downloads.get(name) ?? null,
  async download(url, name, options) {
    const { status, response } = await transfer("GET", url, null, options);
    if (status !== 200) throw new Error(`The file store answered ${status}.`);
    downloads.set(name, URL.createObjectURL(response));
    return downloads.get(name);
  },
  discardDownload: (name) => downloads.delete(name),
  sharePhoto: handToBrowser,
};
