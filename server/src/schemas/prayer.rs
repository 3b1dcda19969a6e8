use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::entities::field_times::FieldTimes;
use crate::entities::prayer;
use crate::entities::prayer_answer::PrayerAnswer;

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct PrayerUpload {
    /// 1 to 200 code points.
    pub text: String,
    /// The list ascends by this value.
    pub sort_key: f64,
    #[schema(required)]
    pub answer: Option<PrayerAnswer>,
    /// Immutable.
    pub created_at: DateTime<Utc>,
    /// The edited fields: `text`, `sort_key` and `answer`. The first upload stores all of them.
    pub field_updated_at: FieldTimes,
}

#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct Prayer {
    pub id: Uuid,
    pub text: String,
    pub sort_key: f64,
    #[schema(required)]
    pub answer: Option<PrayerAnswer>,
    pub created_at: DateTime<Utc>,
    pub field_updated_at: FieldTimes,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct PrayerChanges {
    pub prayers: Vec<Prayer>,
    pub deleted_ids: Vec<Uuid>,
    /// The cursor for the next request, also when `has_more` is false.
    pub next_cursor: String,
    pub has_more: bool,
}

impl Prayer {
    /// Returns `None` for a tombstone.
    pub fn from_row(row: prayer::Model) -> Option<Self> {
        Some(Self {
            id: row.id,
            text: row.text?,
            sort_key: row.sort_key,
            answer: row.answer,
            created_at: row.created_at,
            field_updated_at: row.field_updated_at,
        })
    }
}
