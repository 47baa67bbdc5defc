import { focusManager, onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { FlatList, ScrollView } from "react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { MINUTE } from "../../../functions/domain/time.js";
import { letTimePass, showLoneScreen } from "../../../tests/support/loneScreen.js";
import { aScheduledMatch } from "../../../tests/support/matchState.js";
import { Picture } from "../../components/Picture.js";
import { AccountContext } from "../../hooks/useAccount.js";
import { listenToServer, pageOf, readFromServer } from "../../lib/firestore.js";
import PhotoViewerScreen from "../../screens/PhotoViewerScreen.js";
import PurchaseScreen from "../../screens/PurchaseScreen.js";
import VideoScreen from "../../screens/VideoScreen.js";
import { MediaTab } from "./MediaTab.js";
import { matchPurchasesSource, matchVideoSource } from "./queries.js";

jest.mock("../../lib/firestore.js");
jest.mock("../../components/Toast.js", () => ({ useToast: () => mockToast }));
jest.mock("./useCredits.js", () => ({ useCredits: () => [] }));
jest.mock("../billing/usePendingPayments.js", () => ({ usePendingMedia: () => [] }));
jest.mock("../billing/useStorePrices.js", () => ({
  useStorePrices: () => ({ data: { photos_1: "2 €", photos_3: "5 €", match_video: "9 €" } }),
}));
jest.mock("./queries.js", () => ({
  ...jest.requireActual("./queries.js"),
  matchVideoSource: jest.fn(),
  matchPurchasesSource: jest.fn(),
}));

const { match } = aScheduledMatch();
const VIEWPORT = { width: 390, height: 450 };
const ROW_HEIGHT = 100;
const mockToast = jest.fn();
let photosOnSale;

function numbersBetween(first, last) {
  return Array.from({ length: last - first + 1 }, (unused, index) => first + index);
}

function aPhoto(number) {
  const id = String(number);
  return { id, kind: "photo", thumbnailUrl: id, width: 6000 + number, height: 4000, size: 1 };
}

async function show(element, { photoCount = 0, videos = [], purchases = [] }) {
  photosOnSale = numbersBetween(1, photoCount).map(aPhoto);
  matchVideoSource.mockReturnValue({ key: ["videos"], target: () => videos });
  matchPurchasesSource.mockReturnValue({ key: ["purchases"], target: () => purchases });
  pageOf.mockImplementation((db, { pageSize }, cursor) => {
    const start = photosOnSale.findIndex(({ id }) => id === cursor?.at(-1)) + 1;
    return photosOnSale.slice(start, start + pageSize);
  });
  readFromServer.mockImplementation(async (target) => (target.type === "document" ? null : target));
  listenToServer.mockReturnValue(() => {});
  await showLoneScreen(() => <AccountContext value={{ userId: "anna" }}>{element}</AccountContext>);
}

// Jest lays nothing out, so the test tells the list what a phone would measure.
async function measureAt(offset) {
  const list = screen.UNSAFE_getByType(FlatList);
  const scrollView = list.findByType(ScrollView);
  const contentSize = { ...VIEWPORT, height: (list.props.data.length / 3) * ROW_HEIGHT };
  const rows = list.findAll(({ props }) => props.onCellLayout !== undefined);
  act(() => {
    scrollView.props.onLayout({ nativeEvent: { layout: VIEWPORT } });
    scrollView.props.onContentSizeChange(contentSize.width, contentSize.height);
    for (const { onCellLayout, cellKey, index } of rows.map((row) => row.props)) {
      const layout = { ...VIEWPORT, x: 0, y: index * ROW_HEIGHT, height: ROW_HEIGHT };
      onCellLayout({ nativeEvent: { layout } }, cellKey, index);
    }
  });
  const nativeEvent = { contentOffset: { y: offset }, contentSize, layoutMeasurement: VIEWPORT };
  fireEvent.scroll(scrollView, { nativeEvent });
  await letTimePass(100);
}

// The rows that one measure makes the list draw need another.
async function scrollTo(offset) {
  await measureAt(offset);
  await measureAt(offset);
}

function loadedPhotoNumbers(area = screen) {
  return area.UNSAFE_queryAllByType(Picture).map(({ props }) => Number(props.uri));
}

async function withdrawFirstPhoto() {
  photosOnSale.shift();
  act(() => focusManager.setFocused(false));
  await letTimePass(MINUTE);
  act(() => focusManager.setFocused(true));
  await letTimePass(10);
}

test("a gallery of 300 photos loads only the previews in view", async () => {
  await show(<MediaTab match={match} />, { photoCount: 300 });

  await scrollTo(0);

  expect(loadedPhotoNumbers()).toEqual(numbersBetween(1, 15));
});

test("scrolling loads the previews that come into view, past the first page", async () => {
  await show(<MediaTab match={match} />, { photoCount: 300 });

  for (const offset of [0, 300, 500]) await scrollTo(offset);

  expect(loadedPhotoNumbers()).toEqual(numbersBetween(1, 30));
});

test("nothing can be bought offline", async () => {
  await show(<MediaTab match={match} />, {
    photoCount: 3,
    videos: [{ id: "film", kind: "video" }],
  });
  const offers = (disabled) => screen.queryAllByRole("button", { name: /^Acquista /, disabled });
  expect(offers(false)).toHaveLength(3);

  act(() => onlineManager.setOnline(false));

  expect(offers(true)).toHaveLength(3);
});

test("a buyer is not asked to pay for the video that replaced theirs", async () => {
  const purchases = [{ items: [{ id: "first", kind: "video" }], refundedAt: null }];

  await show(<MediaTab match={match} />, { videos: [{ id: "second", kind: "video" }], purchases });

  expect(screen.getByText("Guarda")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Acquista il video/)).not.toBeOnTheScreen();
});

test.each([
  ["the video", "film"],
  ["the one that it replaced", "earlierFilm"],
])("the checkout asks nothing of one who bought %s on another phone", async (_, boughtId) => {
  const params = { matchId: match.id, productId: "match_video" };

  await show(<PurchaseScreen route={{ params }} />, {
    videos: [{ id: "film", kind: "video" }],
    purchases: [{ items: [{ id: boughtId, kind: "video" }], refundedAt: null }],
  });

  expect(screen.getByText("Questo video è già tuo.")).toBeOnTheScreen();
  expect(screen.queryByText(/^Paga /)).not.toBeOnTheScreen();
});

test("the video viewer closes if the purchase was lost before it opened", async () => {
  const params = { matchId: match.id, mediaId: "film" };

  await show(<VideoScreen route={{ params }} />, { purchases: [] });

  expect(mockToast).toHaveBeenCalledWith("Questo contenuto non è più tra i tuoi acquisti.", "info");
});

test("a chosen photo that goes off sale frees its place in the pack", async () => {
  const params = { matchId: match.id, productId: "photos_3", mediaIds: ["1", "2", "3"] };
  await show(<PurchaseScreen route={{ params }} />, { photoCount: 4 });

  await withdrawFirstPhoto();

  expect(screen.getByText("2 di 3")).toBeOnTheScreen();
});

test("the viewer sells the photo that it shows when an earlier one goes off sale", async () => {
  const params = { matchId: match.id, firstIndex: 1 };
  await show(<PhotoViewerScreen route={{ params }} />, { photoCount: 3 });

  await withdrawFirstPhoto();

  expect(loadedPhotoNumbers(within(screen.getByLabelText("Foto 2")))).toEqual([3]);
  expect(screen.getByText(/^Anteprima di una foto 6003 ×/)).toBeOnTheScreen();
});

test("a photo stays zoomed when the fingers lift, so a swipe no longer turns it", async () => {
  const params = { matchId: match.id, firstIndex: 0 };
  await show(<PhotoViewerScreen route={{ params }} />, { photoCount: 1 });

  fireGestureHandler(getByGestureTestId("pinch"), [{ scale: 1 }, { scale: 1 }, { scale: 2 }]);
  await letTimePass(1000);

  expect(screen.UNSAFE_getByType(FlatList).props.scrollEnabled).toBe(false);
});
