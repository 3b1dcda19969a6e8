//! Pure rules: no database, network or clock.

pub mod account;
pub mod community;
pub mod geometry;
pub mod scoring;
pub mod validation;
pub mod walk;
