import { Router } from "express";

export function createFilesRouter() {
  return Router();
}
