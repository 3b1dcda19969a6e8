//! Reads the roads and places of an `.osm.pbf` file.

use std::fs::File;
use std::io::{self, BufReader, SeekFrom};
use std::path::Path;

use geo_types::Coord;
use itertools::Itertools;
use osmpbf::{BlobDecode, BlobReader, Element};

use crate::geometry::Position;
use crate::tags::{PlaceKind, Road, Tags, parse_place_kind, parse_road};

const SUPPORTED_FEATURES: [&str; 2] = ["OsmSchema-V0.6", "DenseNodes"];

#[derive(Debug, thiserror::Error)]
pub enum ExtractError {
    #[error(transparent)]
    Io(#[from] io::Error),
    #[error("the file is not in the .osm.pbf format, or uses a compression other than zlib")]
    WrongFormat,
    #[error("the file requires the unsupported feature {0:?}")]
    UnsupportedFeature(String),
    #[error("the file is truncated or corrupt after byte {offset}")]
    Corrupt { offset: u64 },
    #[error("the file contains no roads that count as streets")]
    NoRoads,
}

#[derive(Clone, Debug)]
pub struct Place {
    pub name: String,
    pub kind: PlaceKind,
    pub coordinate: Coord,
}

#[derive(Debug)]
pub(crate) struct Way {
    pub road: Road,
    /// At least two, and no two consecutive ones are equal.
    pub positions: Vec<Position>,
}

#[derive(Debug)]
pub struct Extract {
    pub(crate) ways: Vec<Way>,
    pub(crate) places: Vec<Place>,
}

/// Reads the file twice, so that only the nodes of roads are held in memory.
pub fn read_extract(path: &Path) -> Result<Extract, ExtractError> {
    let roads = read_roads(path)?;
    let mut nodes = NodeTable::new(roads.iter().flat_map(|(_, node_ids)| node_ids));
    let mut places = Vec::new();
    visit_elements(path, |element| {
        let (id, x, y, tags) = match element {
            Element::Node(node) => (node.id(), node.lon(), node.lat(), node.tags().collect()),
            Element::DenseNode(node) => (node.id(), node.lon(), node.lat(), node.tags().collect()),
            _ => return,
        };
        if x.abs() <= 180.0 && y.abs() <= 90.0 {
            nodes.set_position(id, Coord { x, y });
            places.extend(parse_place(&Tags(tags), Coord { x, y }));
        }
    })?;

    let ways: Vec<Way> = roads
        .into_iter()
        .flat_map(|(road, node_ids)| nodes.resolve_ways(&road, &node_ids))
        .collect();
    if ways.is_empty() {
        return Err(ExtractError::NoRoads);
    }
    Ok(Extract { ways, places })
}

/// Returns each road with its node ids.
fn read_roads(path: &Path) -> Result<Vec<(Road, Vec<i64>)>, ExtractError> {
    let mut roads = Vec::new();
    visit_elements(path, |element| {
        if let Element::Way(way) = element
            && let Some(road) = parse_road(&Tags(way.tags().collect()))
        {
            roads.push((road, way.refs().collect()));
        }
    })?;
    Ok(roads)
}

fn parse_place(tags: &Tags, coordinate: Coord) -> Option<Place> {
    Some(Place {
        kind: parse_place_kind(tags)?,
        name: tags.get_name()?,
        coordinate,
    })
}

fn visit_elements(path: &Path, mut visit: impl FnMut(Element)) -> Result<(), ExtractError> {
    let file = File::open(path)?;
    let file_size = file.metadata()?.len();
    let mut reader = BlobReader::new(BufReader::new(file));
    check_header(&mut reader)?;
    // osmpbf accepts a partial length prefix as the end of the file, so the size decides.
    loop {
        let offset = reader
            .seek_raw(SeekFrom::Current(0))
            .map_err(io::Error::from)?;
        if offset >= file_size {
            return Ok(());
        }
        let blob = reader.next().and_then(Result::ok);
        match blob.as_ref().map(|blob| blob.decode()) {
            Some(Ok(BlobDecode::OsmData(block))) => block.for_each_element(&mut visit),
            Some(Ok(_)) => {}
            _ => return Err(ExtractError::Corrupt { offset }),
        }
    }
}

fn check_header(reader: &mut BlobReader<BufReader<File>>) -> Result<(), ExtractError> {
    let blob = reader.next().and_then(Result::ok);
    let Some(Ok(BlobDecode::OsmHeader(header))) = blob.as_ref().map(|blob| blob.decode()) else {
        return Err(ExtractError::WrongFormat);
    };
    let mut features = header.required_features().iter();
    match features.find(|feature| !SUPPORTED_FEATURES.contains(&feature.as_str())) {
        Some(feature) => Err(ExtractError::UnsupportedFeature(feature.clone())),
        None => Ok(()),
    }
}

/// The positions of a fixed set of nodes, in half the memory of a hash map.
struct NodeTable {
    sorted_ids: Vec<i64>,
    positions: Vec<Option<Position>>,
}

impl NodeTable {
    fn new<'a>(ids: impl Iterator<Item = &'a i64>) -> Self {
        let sorted_ids = ids.copied().sorted_unstable().dedup().collect_vec();
        Self {
            positions: vec![None; sorted_ids.len()],
            sorted_ids,
        }
    }

    fn set_position(&mut self, id: i64, coordinate: Coord) {
        if let Ok(index) = self.sorted_ids.binary_search(&id) {
            self.positions[index] = Some(coordinate.into());
        }
    }

    /// Returns one way for each run of known nodes. An extract omits the nodes beyond its edge.
    fn resolve_ways(&self, road: &Road, node_ids: &[i64]) -> Vec<Way> {
        let positions = node_ids
            .iter()
            .map(|id| self.positions[self.sorted_ids.binary_search(id).ok()?])
            .collect_vec();
        positions
            .split(Option::is_none)
            .map(|run| run.iter().flatten().copied().dedup().collect_vec())
            .filter(|positions| positions.len() > 1)
            .map(|positions| Way {
                road: road.clone(),
                positions,
            })
            .collect()
    }
}
