//! Tests of every route that `openapi.json` lists, so that a new route is covered without a change.

mod access;
mod bad_input;
mod bad_values;
mod operations;
mod samples;
