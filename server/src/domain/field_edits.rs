//! The conflict rule of synced items: each field follows its own latest edit.

use std::collections::BTreeSet;

use chrono::{DateTime, Utc};

use super::validation::{InvalidValue, check_timestamp};
use crate::entities::field_times::FieldTimes;

pub fn check_field_times(
    edit_times: &FieldTimes,
    is_editable: impl Fn(&str) -> bool,
) -> Result<(), InvalidValue> {
    for (field, &edited_at) in &edit_times.0 {
        if !is_editable(field) {
            let requirement = format!("must name editable fields, got {field:.60}");
            return Err(InvalidValue::new("field_updated_at", requirement));
        }
        check_timestamp("field_updated_at", edited_at)?;
    }
    Ok(())
}

/// Returns the fields whose edit is not older than the stored one, and records their times.
///
/// A time is clamped to `now`, so that a phone with a fast clock cannot lock a field.
pub fn accept_edits(
    stored_times: &mut FieldTimes,
    edit_times: FieldTimes,
    now: DateTime<Utc>,
) -> BTreeSet<String> {
    let mut accepted_fields = BTreeSet::new();
    for (field, edited_at) in edit_times.0 {
        let stored_at = stored_times.0.get(&field);
        if stored_at.is_none_or(|&stored_at| edited_at >= stored_at) {
            stored_times.0.insert(field.clone(), edited_at.min(now));
            accepted_fields.insert(field);
        }
    }
    accepted_fields
}
