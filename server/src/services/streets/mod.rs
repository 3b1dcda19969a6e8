//! Stores the networks that `turas_streets` builds, and matches walks against them.

pub mod import;
pub mod import_locks;
pub mod queries;
mod replacement;
mod splits;
pub mod walk_streets;
