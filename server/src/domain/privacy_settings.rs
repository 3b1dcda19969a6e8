//! The conflict rule for privacy settings that two phones change.

use crate::entities::user::RouteVisibility;
use crate::schemas::account::ProfileUpdate;

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct PrivacySettings {
    pub route_visibility: RouteVisibility,
    pub trim_ends: bool,
    pub version: i32,
}

impl PrivacySettings {
    /// Returns whether the sender of `update` saw these settings.
    pub fn is_base_of(self, update: &ProfileUpdate) -> bool {
        update
            .base_privacy_version
            .is_none_or(|version| version == self.version)
    }

    /// An update that is based on another version can only reveal less, so that a change queued
    /// on an offline phone cannot undo a later, more private choice.
    pub fn apply_update(self, update: &ProfileUpdate) -> Self {
        let mut settings = Self {
            route_visibility: update.route_visibility.unwrap_or(self.route_visibility),
            trim_ends: update.trim_ends.unwrap_or(self.trim_ends),
            ..self
        };
        if !self.is_base_of(update) {
            settings.route_visibility =
                select_stricter_visibility(settings.route_visibility, self.route_visibility);
            settings.trim_ends |= self.trim_ends;
        }
        if settings != self {
            settings.version += 1;
        }
        settings
    }
}

fn select_stricter_visibility(first: RouteVisibility, second: RouteVisibility) -> RouteVisibility {
    std::cmp::min_by_key(first, second, |visibility| match visibility {
        RouteVisibility::Private => 0,
        RouteVisibility::PublicAnonymous => 1,
        RouteVisibility::PublicNamed => 2,
    })
}
