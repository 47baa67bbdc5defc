import MediaUploadScreen from "../../src/screens/editor/MediaUploadScreen.js";
import MyMediaScreen from "../../src/screens/MyMediaScreen.js";
import PhotoViewerScreen from "../../src/screens/PhotoViewerScreen.js";
import PurchaseScreen from "../../src/screens/PurchaseScreen.js";
import VideoScreen from "../../src/screens/VideoScreen.js";

export const mediaRoutes = [
  { name: "PhotoViewer", component: PhotoViewerScreen },
  { name: "Purchase", component: PurchaseScreen },
  { name: "MyMedia", component: MyMediaScreen, path: "acquisti" },
  { name: "Video", component: VideoScreen },
  { name: "MediaUpload", component: MediaUploadScreen, editorOnly: true },
];
