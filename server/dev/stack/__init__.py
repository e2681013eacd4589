"""Runs the whole backend for `npm run dev` and for the end-to-end tests."""
