//! The imported streets, and which of their sections each walk completed.

pub mod street;
pub mod street_import;
pub mod street_match;
pub mod street_section;
