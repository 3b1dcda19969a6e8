//! Pure rules: no database, network or clock.

pub mod account;
pub mod community;
pub mod field_edits;
pub mod geometry;
pub mod groups;
pub mod names;
pub mod prayer;
pub mod privacy_settings;
pub mod scoring;
pub mod validation;
pub mod walk;
