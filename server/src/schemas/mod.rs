//! Request and response bodies. The app's types are generated from them.

pub mod account;
pub mod community;
pub mod groups;
pub mod prayer;
pub mod streets;
pub mod walk;

use serde::{Deserialize, Deserializer};

/// Distinguishes a null field, `Some(None)`, from an absent one.
fn deserialize_present<'de, D: Deserializer<'de>, T: Deserialize<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}
