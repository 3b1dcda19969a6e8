use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct WalkStreet {
    /// Stays the same when a newer extract is imported.
    pub street_id: i32,
    /// Unique within the list.
    pub name: String,
    /// One for each completed section, in Google's encoding at precision 6.
    pub polylines: Vec<String>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct WalkStreets {
    /// In the order walked. Empty where no streets are imported.
    pub streets: Vec<WalkStreet>,
}
