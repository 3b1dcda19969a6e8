//! Removes the parts of a track that could reveal a home.
//!
//! A [`Track`] has endpoints and stops. The account's [`ZoneSet`] selects the zones that apply to
//! it, and those zones clip its lines. Nothing here depends on sharing or on the profile.

mod calls;
mod clipping;
mod dwells;
mod timeline;
mod track;
mod zones;

#[cfg(test)]
mod tests;

pub use self::track::Track;
pub use self::zones::{PrivacyZone, RecurrenceDetector, ZoneSet};
