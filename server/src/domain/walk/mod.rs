//! Rules for an uploaded walk.

mod adjustment;
mod edits;
mod normalization;
mod sharing;
mod statistics;

pub use self::adjustment::Adjustment;
pub use self::edits::{apply_upload, is_stale_upload};
pub use self::normalization::normalize_upload;
pub use self::statistics::{InvalidWalk, WalkStatistics, calculate_statistics};
