//! Pure rules of the community map: trimming, public shapes, viewports and coverage.

pub mod calendar;
pub mod coverage;
pub mod milestones;
pub mod plane;
pub mod point_index;
pub mod shape;
pub mod towns;
pub mod trimming;
pub mod viewport;
