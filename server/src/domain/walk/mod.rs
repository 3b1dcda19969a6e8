//! Rules for an uploaded walk.

mod normalization;
mod statistics;

pub use self::normalization::normalize_upload;
pub use self::statistics::{InvalidWalk, WalkStatistics, calculate_statistics};
