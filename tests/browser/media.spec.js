import { expect, test } from "@playwright/test";
import { demoMediaMatchId } from "../../dev/demo/media.js";
import { ADDRESS_LIFETIMES } from "../../functions/domain/shop/media.js";

async function buyAndWatchVideo(page) {
  await page.goto(`/partita/${demoMediaMatchId(Date.now())}`);
  await page.getByRole("tab", { name: "Media" }).click();
  await page.getByRole("button", { name: "Acquista il video" }).click();
  await page.getByRole("button", { name: "Paga" }).click();
  await page.getByRole("button", { name: "Vai ai miei acquisti" }).click();
  await page.getByRole("button", { name: "Guarda" }).click();

  const video = page.locator("video");
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
  return video;
}

function seekTo(video, second) {
  return video.evaluate(async (element, target) => {
    element.currentTime = target;
    await new Promise((resolve) => element.addEventListener("seeked", resolve));
  }, second);
}

/** The second at which the latest stretch of playback began. */
function lastStartOf(video) {
  return video.evaluate(
    ({ played }) => played.length && Math.round(played.start(played.length - 1)),
  );
}

test("the bought video plays and seeks", async ({ page }) => {
  const video = await buyAndWatchVideo(page);

  await seekTo(video, 15);

  await expect.poll(() => lastStartOf(video)).toBe(15);
});

test("the video goes on from where it was when its address expires", async ({ page }) => {
  await page.clock.install();
  const video = await buyAndWatchVideo(page);
  const firstAddress = await video.getAttribute("src");
  await video.evaluate((element) => element.pause());
  await seekTo(video, 12);

  await page.clock.setSystemTime(Date.now() + ADDRESS_LIFETIMES.video);
  // The clip is already buffered whole, so the test raises the error that a longer one would.
  const resumedAt = await video.evaluate(async (element) => {
    element.dispatchEvent(new Event("error"));
    await new Promise((resolve) => element.addEventListener("playing", resolve));
    return element.currentTime;
  });

  await expect(video).not.toHaveAttribute("src", firstAddress);
  expect(resumedAt).toBeGreaterThanOrEqual(12);
});
