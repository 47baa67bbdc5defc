import { Router } from "express";

export function createStoreRouter() {
  return Router();
}
