//! The Turas server. Requests pass from `routes` through `services` to `entities`.

pub mod area_cache;
pub mod clients;
pub mod concurrency;
pub mod config;
pub mod crypto;
pub mod domain;
pub mod entities;
pub mod error;
pub mod extractors;
pub mod jobs;
pub mod routes;
pub mod schemas;
pub mod server;
pub mod services;
pub mod state;
