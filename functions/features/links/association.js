import { FEEDS_FOLDER } from "../../domain/links.js";

function appleAssociationOf({ appId, appleTeamId }) {
  const components = [{ "/": `/${FEEDS_FOLDER}/*`, exclude: true }, { "/": "/*" }];
  const details = appleTeamId ? [{ appIDs: [`${appleTeamId}.${appId}`], components }] : [];
  return { applinks: { details } };
}

function androidAssociationOf({ appId, androidFingerprints }) {
  if (androidFingerprints.length === 0) return [];
  const target = {
    namespace: "android_app",
    package_name: appId,
    sha256_cert_fingerprints: androidFingerprints,
  };
  return [{ relation: ["delegate_permission/common.handle_all_urls"], target }];
}

/** The files under /.well-known from which a phone learns that these links open the app. */
export const ASSOCIATION_FILES = new Map([
  ["apple-app-site-association", appleAssociationOf],
  ["assetlinks.json", androidAssociationOf],
]);
