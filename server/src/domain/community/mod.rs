//! Pure rules of the community map: trimming, public shapes, viewports and coverage.

pub mod calendar;
pub mod coverage;
pub mod milestones;
pub mod plane;
pub mod privacy;
pub mod shape;
pub mod viewport;

#[cfg(test)]
mod trimming_tests;
