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
      if (request.status === 200) resolve(request.response);
      else reject(new Error(`The file store answered ${request.status}.`));
    };
    signal?.addEventListener("abort", () => request.abort());
    request.open(method, url);
    request.send(body);
  });
}

async function handToBrowser(uri) {
  const [name] = [...downloads].find(([, address]) => address === uri);
  Object.assign(document.createElement("a"), { href: uri, download: name }).click();
  return true;
}

/** src/services/files.js for a browser, which cannot convert HEIC, and shares by downloading. */
export const previewFiles = {
  pickPhotos: async (maxCount) => (await pick("image/*", maxCount > 1)).slice(0, maxCount),
  pickVideo: () => pick("video/*", false),
  convertPhoto: async (file) => file,
  upload: (file, url, options) => transfer("PUT", url, file.blob, options),
  discard: (file) => URL.revokeObjectURL(file.uri),
  findDownload: (name) => downloads.get(name) ?? null,
  async download(url, name, options) {
    downloads.set(name, URL.createObjectURL(await transfer("GET", url, null, options)));
    return downloads.get(name);
  },
  sharePhoto: handToBrowser,
  savePhoto: handToBrowser,
};
