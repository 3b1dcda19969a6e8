//! Which OpenStreetMap ways count as roads, and which nodes as places.

use std::cmp::Reverse;

use itertools::Itertools;
use unicode_normalization::UnicodeNormalization;

const MAX_TRUNK_SPEED_KMH: f64 = 60.0;
const KILOMETERS_PER_MILE: f64 = 1.609_344;

pub(crate) struct Tags<'a>(pub Vec<(&'a str, &'a str)>);

impl Tags<'_> {
    fn get(&self, key: &str) -> Option<&str> {
        let (_, value) = self.0.iter().find(|(other_key, _)| *other_key == key)?;
        Some(value)
    }

    fn is_set(&self, key: &str) -> bool {
        self.get(key).is_some_and(|value| value != "no")
    }

    /// Returns the first of the semicolon-separated values, as one line in NFC.
    fn get_text(&self, key: &str) -> Option<String> {
        let text = (self.get(key)?.split(';').next()?)
            .split(|character: char| character.is_whitespace() || character.is_control())
            .filter(|word| !word.is_empty())
            .join(" ");
        text.contains(char::is_alphanumeric)
            .then(|| text.nfc().collect())
    }

    pub fn get_name(&self) -> Option<String> {
        ["name", "name:en", "name:ga"]
            .into_iter()
            .find_map(|key| self.get_text(key))
    }
}

/// Returns a key that ignores case, accents, spaces, punctuation and common abbreviations.
pub(crate) fn normalize_name(name: &str) -> String {
    let lowercase_name = name.to_lowercase();
    let words = lowercase_name.split([' ', ',']).map(|word| match word {
        "&" => "and",
        "road" => "rd",
        "saint" | "street" => "st",
        _ => word,
    });
    words
        .flat_map(|word| word.trim_end_matches('.').nfd())
        .filter(|&character| character.is_alphanumeric() || character == '.')
        .collect()
}

/// In ascending order of importance.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord)]
pub(crate) enum RoadClass {
    Residential,
    Unclassified,
    Main,
}

#[derive(Clone, Debug)]
pub(crate) struct Road {
    pub class: RoadClass,
    pub name: Option<String>,
    /// The `ref` tag, such as R263.
    pub number: Option<String>,
    pub is_one_way: bool,
    pub is_roundabout: bool,
}

impl Road {
    /// The name, or else the number.
    pub fn label(&self) -> Option<&str> {
        self.name.as_deref().or(self.number.as_deref())
    }

    /// A sort key that puts the roads first by which people give directions.
    pub fn rank(&self) -> impl Ord + use<> {
        Reverse((!self.is_roundabout, self.name.is_some(), self.class))
    }
}

/// Returns `None` unless people live or work along the way and may walk it.
pub(crate) fn parse_road(tags: &Tags) -> Option<Road> {
    let class = match tags.get("highway")? {
        "trunk" if parse_speed_kmh(tags.get("maxspeed")?)? <= MAX_TRUNK_SPEED_KMH => {
            RoadClass::Main
        }
        "primary" | "secondary" | "tertiary" => RoadClass::Main,
        "unclassified" => RoadClass::Unclassified,
        "residential" | "living_street" | "pedestrian" => RoadClass::Residential,
        "service" if tags.get_name().is_some() => RoadClass::Residential,
        _ => return None,
    };
    let is_excluded = tags.is_set("tunnel") || tags.is_set("area") || !allows_walking(tags);
    let number = tags.get_text("ref");
    // Mappers put a bridge's own name on the way. The numbered road continues across it.
    let is_bridge_name =
        |name: &str| number.is_some() && tags.is_set("bridge") && name.ends_with(" Bridge");
    (!is_excluded).then(|| Road {
        class,
        name: tags.get_name().filter(|name| !is_bridge_name(name)),
        number: number.clone(),
        is_one_way: tags.is_set("oneway"),
        is_roundabout: matches!(tags.get("junction"), Some("roundabout" | "circular")),
    })
}

/// The `foot` tag overrides the general `access` tag.
fn allows_walking(tags: &Tags) -> bool {
    let access = tags.get("foot").or_else(|| tags.get("access"));
    !matches!(access, Some("no" | "private"))
}

fn parse_speed_kmh(value: &str) -> Option<f64> {
    let (number, factor) = match value.trim().strip_suffix("mph") {
        Some(number) => (number, KILOMETERS_PER_MILE),
        None => (value.trim().trim_end_matches("km/h"), 1.0),
    };
    Some(number.trim().parse::<f64>().ok()? * factor)
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub enum PlaceKind {
    City,
    Town,
    /// Also a suburb.
    Village,
    /// A hamlet, neighbourhood or townland.
    Locality,
}

pub(crate) fn parse_place_kind(tags: &Tags) -> Option<PlaceKind> {
    match tags.get("place")? {
        "city" => Some(PlaceKind::City),
        "town" => Some(PlaceKind::Town),
        "village" | "suburb" => Some(PlaceKind::Village),
        "hamlet" | "quarter" | "neighbourhood" | "locality" => Some(PlaceKind::Locality),
        _ => None,
    }
}
