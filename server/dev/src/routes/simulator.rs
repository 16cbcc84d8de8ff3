//! Serves the simulator's pages from `server/dev/simulator`.

use actix_files::{Files, NamedFile};
use actix_web::{get, web::ServiceConfig};

const SIMULATOR_DIRECTORY: &str = concat!(env!("CARGO_MANIFEST_DIR"), "/simulator");

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(get_simulator_page)
        .service(Files::new("/dev/simulator", SIMULATOR_DIRECTORY));
}

#[get("/dev")]
async fn get_simulator_page() -> std::io::Result<NamedFile> {
    NamedFile::open(format!("{SIMULATOR_DIRECTORY}/index.html"))
}
