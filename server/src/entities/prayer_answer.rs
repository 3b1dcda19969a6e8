use chrono::NaiveDate;
use sea_orm::FromJsonQueryResult;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// When and how a prayer or a marker was answered.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, FromJsonQueryResult, ToSchema)]
pub struct PrayerAnswer {
    pub answered_on: NaiveDate,
    /// At most 200 code points.
    #[schema(required)]
    pub text: Option<String>,
}
