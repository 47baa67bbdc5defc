import { Router } from "express";

export function createPushRouter() {
  return Router();
}
