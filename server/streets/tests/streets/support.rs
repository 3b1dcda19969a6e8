use street_fixtures::ExtractBuilder;
use turas_streets::{Network, Section, Street, build_network, read_extract};

pub fn import_network(builder: &ExtractBuilder) -> Network {
    build_network(&[read_extract(&builder.write_file()).unwrap()], &[])
}

pub fn sum_length_m<'a>(sections: impl IntoIterator<Item = &'a Section>) -> i32 {
    let lengths_m = sections.into_iter().map(Section::calculate_length_m);
    lengths_m.sum::<f64>().round() as i32
}

/// Returns the unique name and the length in meters of each street, sorted by name.
pub fn list_streets(network: &Network) -> Vec<(&str, i32)> {
    let mut streets = Vec::new();
    for street in &network.streets {
        let sections = network
            .sections
            .iter()
            .filter(|section| section.street_id == street.id);
        streets.push((street.name.unique.as_str(), sum_length_m(sections)));
    }
    streets.sort();
    streets
}

pub fn list_names(network: &Network) -> Vec<&str> {
    list_streets(network)
        .into_iter()
        .map(|(name, _)| name)
        .collect()
}

pub fn get_street<'a>(network: &'a Network, unique_name: &str) -> &'a Street {
    network
        .streets
        .iter()
        .find(|street| street.name.unique == unique_name)
        .unwrap()
}
